import { AppDialog } from './ui/AppDialog';
import { AppText } from './ui/AppText';
import { useOpening } from './Opening';
import { Progress } from './ui/Progress';
import { useSaved } from './Store';

const dismiss = () => useOpening.setState({ refused: null });

export function OpeningDialogs() {
  const { slow, refused } = useOpening();
  if (slow) {
    return (
      <AppDialog title="Opening" actions={[{ label: 'Cancel', onPress: slow.cancel }]}>
        <Progress label={slow.name} fraction={slow.progress} />
      </AppDialog>
    );
  }
  if (!refused) return null;
  const { name, refusal, recent } = refused;
  const remove = (id: string) => {
    useSaved.getState().forget(id);
    dismiss();
  };
  const actions =
    recent && refusal.title === 'File no longer available'
      ? [
          { label: 'Keep', onPress: dismiss },
          { label: 'Remove from history', onPress: () => remove(recent.id) },
        ]
      : [{ label: 'OK', onPress: dismiss }];
  return (
    <AppDialog title={refusal.title} actions={actions}>
      {name !== '' && <AppText variant="detail">{name}</AppText>}
      <AppText variant="title">{refusal.reason}</AppText>
    </AppDialog>
  );
}
