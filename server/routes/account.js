import { deleteUser } from '../storage/users.js';

export async function accountRoutes(app, { db }) {
  app.delete('/account', async (request, reply) => {
    await deleteUser(db, request.user.sub);
    return reply.code(204).send();
  });
}
