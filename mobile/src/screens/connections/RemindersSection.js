import { useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner.js';
import ChoiceField from '../../components/ChoiceField.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useActions, useAppStore, useServices } from '../../store/hooks.js';
import { selectReminderSettings } from '../../store/integrations/reminders.js';
import { SPACING } from '../../theme/index.js';

const TIMES = ['05:00', '06:00', '07:00', '08:00', '09:00', '12:00', '16:00', '18:00'];
const TIME_OPTIONS = TIMES.map((time) => ({ value: time, label: time }));
// Without the exact-alarm permission, Android batches notifications.
const TIME_HINT = Platform.select({
  android: 'Android may deliver a reminder late, to save battery.',
});

const RemindersSection = () => {
  const { notifier } = useServices();
  const { setRemindersEnabled, setReminderTime } = useActions();
  const { isEnabled, time, isPermissionDenied } = useAppStore(selectReminderSettings);
  const { control } = useForm({ defaultValues: { time } });
  return (
    <Section title="Reminders">
      <ListCard>
        <SwitchRow
          title="Training reminders"
          detail="One on each training day"
          leading={<Icon name="notifications-outline" size={22} />}
          value={isEnabled}
          onChange={setRemindersEnabled}
        />
        {isEnabled && !isPermissionDenied && (
          <View style={styles.timeField}>
            <ChoiceField
              control={control}
              name="time"
              label="Remind me at"
              hint={TIME_HINT}
              options={TIME_OPTIONS}
              columnCount={4}
              rules={{ onChange: (event) => setReminderTime(event.target.value) }}
            />
          </View>
        )}
      </ListCard>
      {isPermissionDenied && (
        <Banner
          tone="warning"
          title="Notifications are off"
          message="Allow notifications for Tercet in your phone’s settings, and reminders will start."
          actions={[{ label: 'Open settings', onPress: () => notifier.openSettings() }]}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  timeField: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});

export default RemindersSection;
