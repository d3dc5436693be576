import Agenda from '../../components/Agenda.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';

/** The `summaries` of other days under a heading, or nothing when there are none. */
const AgendaSection = ({ title, summaries }) => {
  if (summaries.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        <Agenda summaries={summaries} />
      </ListCard>
    </Section>
  );
};

export default AgendaSection;
