const MASK = '•••••';

/** Keeps the first character of the mailbox and of the domain, and the top-level domain. The mask hides their lengths. */
export function maskEmail(email: string): string {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  const topLevelDomain = domain.slice(domain.lastIndexOf('.'));
  return `${email[0]}${MASK}@${domain[0]}${MASK}${topLevelDomain}`;
}
