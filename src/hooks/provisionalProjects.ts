/** The projects that this run of the app made only to hold a quick note. */
export const provisionalProjectIds = new Set<string>();
