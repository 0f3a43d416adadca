export const codeRoutes = {};
