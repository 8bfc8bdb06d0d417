/** Named for what the caller does next. */
export type SiteErrorKind =
  | 'signIn' // return to login
  | 'certificate' // block, with a warning
  | 'field' // show against `field`
  | 'unreachable' // offer Retry
  | 'busy' // wait, then Retry
  | 'unsupported' // the equipment cannot do this
  | 'refused' // the equipment or the site's state said no
  | 'permission' // explain local-network access and link to the system settings
  | 'noWifi' // explain that Wi-Fi is needed and link to the system settings
  | 'storage'; // saved data is unreadable, or could not be saved

/** Its message is for the owner, ends with a next step, and never holds a secret. */
export class SiteError extends Error {
  /** For the diagnostic log: the call or code behind it. */
  diagnosis?: string;

  constructor(
    readonly kind: SiteErrorKind,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'SiteError';
  }

  because(diagnosis: string): this {
    this.diagnosis = diagnosis;
    return this;
  }
}

export const isSiteError = (error: unknown, ...kinds: SiteErrorKind[]): error is SiteError =>
  error instanceof SiteError && (kinds.length === 0 || kinds.includes(error.kind));

/** Other errors' text may quote a request, so it is never shown. */
export const ownerMessage = (error: unknown): string =>
  isSiteError(error) ? error.message : 'Something went wrong in the app. Try again.';
