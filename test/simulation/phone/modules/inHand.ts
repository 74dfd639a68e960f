import type { Phone } from '../phone';

/** The phone that the stand-in modules speak to. Native modules are singletons, and so is this. */
export const inHand = {} as { phone: Phone; openedPages: string[][] };
