import { formatDuration, formatShortDate } from '@tercet/engine';
import xor from 'lodash/xor.js';
import { useController, useForm } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import Touchable from '../../components/Touchable.js';

const CHECKED_ICON = <Icon name="checkbox" color="brand" size={26} />;
const UNCHECKED_ICON = <Icon name="square-outline" color="controlBorder" size={26} />;

/** Logs the checked ones of the route's `sessions` as prescribed, and skips the others. */
const UnloggedSessionsScreen = ({ route }) => {
  const { sessions } = route.params;
  const form = useForm({ defaultValues: { doneSessionIds: sessions.map(({ id }) => id) } });
  const { field } = useController({ control: form.control, name: 'doneSessionIds' });

  function renderSession({ id, date, sport, title, durationMin }) {
    const isDone = field.value.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isDone}
        onPress={() => field.onChange(xor(field.value, [id]))}
      >
        <ListRow
          title={title}
          detail={`${formatShortDate(date)} · ${formatDuration(durationMin)}`}
          leading={<SportIcon sport={sport} size={38} />}
          trailing={isDone ? CHECKED_ICON : UNCHECKED_ICON}
        />
      </Touchable>
    );
  }

  return (
    <CommandFormScreen title="Which did you do?" commandName="answerUnloggedSessions" form={form}>
      <AppText color="secondaryText">
        Ticked sessions are logged as planned, and you can edit them later. Untick any that you
        missed.
      </AppText>
      <ListCard>{sessions.map(renderSession)}</ListCard>
    </CommandFormScreen>
  );
};

export default UnloggedSessionsScreen;
