/** Whether to drive on: `stop` now, go `gently` to a workshop today, or carry on and have it seen `soon`. */
export type Verdict = 'stop' | 'gently' | 'soon';

/** Generic OBD-II codes that share their likely causes. The tables are model-written. */
export interface CodeFamily {
  verdict: Verdict;
  causes: string;
  caution?: string;
  meanings: Readonly<Record<string, string>>;
}
