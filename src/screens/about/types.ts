export interface HelpSection {
  title: string;
  warning?: string;
  paragraphs?: string[];
  /** Shown as a numbered list. */
  steps?: string[];
  entries?: { title: string; subtitle: string }[];
}
