import type { ComponentType } from 'react';

export interface BannerProps {
  onFailure: () => void;
}

export interface AdNetwork {
  /** Asks for consent if it is due. Gives the banner only where the member has consented. */
  start(): Promise<ComponentType<BannerProps> | null>;
  /** Lets the member change their consent. False in a country where none is asked for. */
  reviewConsent(): Promise<boolean>;
}
