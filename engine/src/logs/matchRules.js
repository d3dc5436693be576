// The rules by which an activity or an unplanned log fits a session.
const MIN_DURATION_RATIO = 0.5;
const MAX_DURATION_RATIO = 1.5;
const OTHER_SPORTS_BY_SESSION_SPORT = { dryland: ['strength', 'swim'], brick: ['bike'] };

export function isMatchingSport(sport, sessionSport) {
  const otherSports = OTHER_SPORTS_BY_SESSION_SPORT[sessionSport] ?? [];
  return sport === sessionSport || otherSports.includes(sport);
}

/** Both parameters are `{ sport, durationMin }`. */
export function isMatchingDuration(actual, planned) {
  // Dryland is shorter than the swim that it replaces, so a real swim has no maximum.
  const isRealSwim = planned.sport === 'dryland' && actual.sport === 'swim';
  const ratio = actual.durationMin / planned.durationMin;
  return ratio >= MIN_DURATION_RATIO && (isRealSwim || ratio <= MAX_DURATION_RATIO);
}

/** Returns each candidate that shares none of its `listMembers` with an earlier selected one. */
export function selectDisjointCandidates(sortedCandidates, listMembers) {
  const usedMembers = new Set();
  return sortedCandidates.filter((candidate) => {
    const members = listMembers(candidate);
    if (members.some((member) => usedMembers.has(member))) return false;
    for (const member of members) usedMembers.add(member);
    return true;
  });
}
