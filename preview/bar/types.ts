// The bar beside the app stands in for the physical world. The server describes it; client.ts only draws it.

export type SectionId = 'wifi' | 'camera' | 'phone' | 'equipment' | 'reset';

export interface BarButton {
  label: string;
  /** The owner is then done with the bar, so it folds away. */
  returnsToApp?: boolean;
  press(typed: string): unknown;
}

export interface BarRow {
  title: string;
  details?: string[];
  /** The label of a text box whose content goes to the row's buttons. */
  input?: string;
  buttons?: BarButton[];
}

export interface BarSection {
  id: SectionId;
  title: string;
  hint?: string;
  rows: BarRow[];
}

export type ToBar =
  { phoneId: string; summary: string; sections: BarSection[] } | { show: SectionId } | { erase: true };

/** Buttons are named by their words, so that a press on a stale view does nothing. */
export interface BarPress {
  section: SectionId;
  row: string;
  button: string;
  typed: string;
}
