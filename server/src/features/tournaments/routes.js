import eventRoutes from './eventRoutes.js';
import fieldRoutes from './fieldRoutes.js';
import passRoutes from './passRoutes.js';
import resultRoutes from './resultRoutes.js';
import teamRoutes from './teamRoutes.js';

export default async function tournamentRoutes(app) {
  for (const routes of [eventRoutes, fieldRoutes, teamRoutes, resultRoutes, passRoutes]) app.register(routes);
}
