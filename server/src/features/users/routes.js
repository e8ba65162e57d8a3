import { findUser } from './queries.js';
import { USER, USER_CHANGES } from './schemas.js';
import { updateProfile } from './service.js';

export function registerUserRoutes(app, context) {
  app.get('/me', {
    schema: { summary: 'Read the signed-in user', response: { 200: USER } },
    handler: (request) => findUser(context.db, request.userId),
  });

  app.patch('/me', {
    schema: { summary: 'Update the profile', body: USER_CHANGES, response: { 200: USER } },
    handler: (request) => updateProfile(context, request.userId, request.body),
  });
}
