/** `copied` where there is no share sheet, as in most desktop browsers. */
export type ShareOutcome = 'offered' | 'copied';
