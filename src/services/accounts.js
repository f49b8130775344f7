/** The accounts interface. An account's `profile` is null until onboarding is complete. */
export const createAccounts = api => ({
  requestCode: email => api.post('/v1/sign-in/code', { email }),
  signIn: ({ email, code }) => api.post('/v1/sign-in', { email, code }),
  signOut: token => api.post('/v1/sign-out', undefined, { token }),
  getAccount: async () => (await api.get('/v1/me')).account,
  completeOnboarding: async profile =>
    (await api.post('/v1/me/profile', profile)).account,
  updateProfile: async profile =>
    (await api.put('/v1/me/profile', profile)).account,
  deleteAccount: () => api.delete('/v1/me'),
});
