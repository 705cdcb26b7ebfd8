import eventRoutes from './eventRoutes.js';
import fieldRoutes from './fieldRoutes.js';
import paperRoutes from './paperRoutes.js';
import passRoutes from './passRoutes.js';
import resultRoutes from './resultRoutes.js';
import sideGameRoutes from './sideGameRoutes.js';
import teamRoutes from './teamRoutes.js';

export default async function tournamentRoutes(app) {
  for (const routes of [eventRoutes, fieldRoutes, teamRoutes, resultRoutes, sideGameRoutes, paperRoutes, passRoutes])
    app.register(routes);
}
