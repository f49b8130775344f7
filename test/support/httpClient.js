const readBody = async response =>
  response.headers.get('content-type')?.includes('json')
    ? response.json()
    : Buffer.from(await response.arrayBuffer());

/** Each method resolves to `{ status, headers, body }`; `body` is parsed JSON or a Buffer. */
export const createHttpClient = (baseUrl, token) => {
  const sendRequest = async (method, path, { body, headers } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  };

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, { headers }),
    post: (path, body) => sendRequest('POST', path, { body }),
    put: (path, body) => sendRequest('PUT', path, { body }),
    delete: path => sendRequest('DELETE', path),
    uploadFile: (content, fields) => {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields))
        form.append(name, value);
      form.append(
        'file',
        new Blob([content], { type: 'image/jpeg' }),
        'photo.jpg',
      );
      return sendRequest('POST', '/v1/media', { body: form });
    },
  };
};
