function consumeScenarioParameter(): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get('scenario');
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return value;
}

/** The `scenario` that the page was opened with. It leaves the URL, so a reload does not reset. */
export const SCENARIO_PARAMETER = consumeScenarioParameter();
