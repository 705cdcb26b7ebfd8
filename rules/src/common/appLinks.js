/** How the web addresses that open the installed app begin: invitations, passes and courses. */
export const APP_LINK_PREFIXES = ['/app/join/', '/app/golfers/', '/app/pass', '/app/courses/'];
