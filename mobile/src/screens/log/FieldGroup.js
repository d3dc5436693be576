import AppText from '../../components/AppText.js';
import Section from '../../components/Section.js';

/** Fields under a heading and a line that says what they are for. */
const FieldGroup = ({ title, hint, children }) => (
  <Section title={title}>
    <AppText variant="caption" color="secondaryText">
      {hint}
    </AppText>
    {children}
  </Section>
);

export default FieldGroup;
