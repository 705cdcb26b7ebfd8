import eventRoutes from './eventRoutes.js';
import fieldRoutes from './fieldRoutes.js';
import resultRoutes from './resultRoutes.js';

export default async function tournamentRoutes(app) {
  for (const routes of [eventRoutes, fieldRoutes, resultRoutes]) app.register(routes);
}
