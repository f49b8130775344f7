export const routes = [
  {
    method: 'GET',
    path: '/health',
    access: 'public',
    handle: async (_input, { db }) => {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  },
];
