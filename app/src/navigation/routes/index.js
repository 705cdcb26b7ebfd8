import account from './account.routes';
import booking from './booking.routes';
import circle from './circle.routes';
import courses from './courses.routes';
import handicap from './handicap.routes';
import news from './news.routes';
import rounds from './rounds.routes';
import scoring from './scoring.routes';
import series from './series.routes';
import tournaments from './tournaments.routes';

// A row has a `name`, a link's `path`, and its `screen`, a file under screens/. One that a browser must have in its first
// download gives `upFront`, a function that requires the file, in place of `screen`. It needs an account, unless it
// takes `guests`, or `visitors` while they have a pass, and afterwards too if it `outlastsPass`.
export { default as TAB_ROUTES } from './tabs.routes';

export const STACK_ROUTES = [
  account,
  booking,
  circle,
  courses,
  handicap,
  news,
  rounds,
  scoring,
  series,
  tournaments,
].flat();
