export const readDataUri = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const readPhotoBlob = async photo => (await fetch(photo.uri)).blob();

// A browser photo is a data URI, which is stored with the record that holds it and needs no file.
export const files = {
  persist: async photo => photo,
  remove: async () => {},
  toFormPart: readPhotoBlob,
};
