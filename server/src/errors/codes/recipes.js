export const RECIPE_ERRORS = {
  RECIPE_NOT_FOUND: { statusCode: 404, message: 'We could not find that recipe.' },
  COOKBOOK_NOT_FOUND: { statusCode: 404, message: 'We could not find that cookbook.' },
  COOKBOOK_NAME_TAKEN: { statusCode: 409, message: 'You already have a cookbook with that name.' },
  RECIPE_LIMIT_REACHED: {
    statusCode: 409,
    message: ({ limit }) => `You have ${limit} recipes of your own. Delete one to add another.`,
  },
  COOKBOOK_LIMIT_REACHED: {
    statusCode: 409,
    message: ({ limit }) => `You have ${limit} cookbooks. Delete one to add another.`,
  },
  COOKBOOK_ENTRY_LIMIT_REACHED: {
    statusCode: 409,
    message: ({ limit }) => `Your cookbooks hold ${limit} recipes. Remove one to save another.`,
  },
};
