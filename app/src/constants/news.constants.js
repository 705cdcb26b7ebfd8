export const NEWS_CATEGORIES = { breaking: 'Breaking', soft: 'Soft news', events: 'Events', pro_events: 'Pro events' };
