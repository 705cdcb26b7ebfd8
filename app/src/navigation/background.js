/** Work that runs while a golfer is signed in. Each row loads a component that draws nothing. */
export default [
  { load: () => import('../components/Background/NotificationToasts') },
  { load: () => import('../components/Background/OutboxSync') },
  { load: () => import('../components/Background/BackToTheHole') },
  { load: () => import('../components/Background/ReadyForNoSignal') },
];
