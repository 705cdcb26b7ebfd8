import gameRoutes from './gameRoutes.js';
import passRoutes from './passRoutes.js';
import playRoutes from './playRoutes.js';
import readRoutes from './readRoutes.js';
import setupRoutes from './setupRoutes.js';

export default async function roundRoutes(app) {
  for (const routes of [setupRoutes, gameRoutes, playRoutes, readRoutes, passRoutes]) app.register(routes);
}
