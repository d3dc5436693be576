import Agenda from '../../components/Agenda.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { summarizeSession } from '../../utils/sessionSummary.js';

/** Sessions of other days under a heading, or nothing when there are none. */
const AgendaSection = ({ title, sessions }) => {
  if (sessions.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        <Agenda summaries={sessions.map(summarizeSession)} />
      </ListCard>
    </Section>
  );
};

export default AgendaSection;
