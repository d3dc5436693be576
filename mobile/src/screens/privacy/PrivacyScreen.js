import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Section from '../../components/Section.js';
import { useServices } from '../../store/hooks.js';
import { PRIVACY_SECTIONS } from './privacySections.js';

/** PRIVACY_SECTIONS and the operator, which a development build may lack. */
const PrivacyScreen = ({ navigation }) => {
  const { operator } = useServices();
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Section>
      ))}
      {Boolean(operator.name) && (
        <Section title="Who we are">
          <Card>
            <AppText selectable>
              Tercet is run by {operator.name}. For a question or a request about your data, or
              about backups, contact {operator.contact}.
            </AppText>
          </Card>
        </Section>
      )}
    </Screen>
  );
};

export default PrivacyScreen;
