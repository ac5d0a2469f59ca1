export const links = { linkCopied: 'Link copied' };
