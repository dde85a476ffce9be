import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from './ui/ActionButton';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import { device } from './device';
import { ExtractResult, needsDetails } from './ExtractResult';
import { Figures } from './ui/Figures';
import { messageOf } from './formats/errors';
import { useLive } from './ui/Hooks';
import { summarizeExtraction } from './inspect/files/extraction';
import { sumOf } from './inspect/lists';
import { countOf, formatCount, formatSize } from './inspect/text';
import { showNotice } from './ui/Notices';
import { extractor } from './Packages';
import { usePackage } from './PackageScreen';
import { Progress } from './ui/Progress';
import { navigator, useStack, type ScreenProps } from './Routes';
import { useTap } from './ui/Taps';
import { themedStyles } from './Theme';

const RISE = FadeInDown.duration(150);

function Buttons({ action }: { action?: { label: string; onPress: () => void; disabled?: boolean } }) {
  const styles = useStyles();
  const navigation = useStack();
  return (
    <View style={styles.buttons}>
      <ActionButton onPress={() => navigation.goBack()}>Close</ActionButton>
      {action && (
        <ActionButton mode="contained" disabled={action.disabled} onPress={action.onPress}>
          {action.label}
        </ActionButton>
      )}
    </View>
  );
}

function RunningJob() {
  const { done, total, progress, stopping } = useLive(extractor.job);
  const label = stopping
    ? 'Stopping after the current file…'
    : `${formatCount(done)} of ${countOf(total, 'file')} extracted`;
  return (
    <>
      <Progress label={label} fraction={progress} />
      <Buttons action={{ label: 'Cancel', onPress: () => extractor.cancel(), disabled: stopping }} />
    </>
  );
}

function NewJob({ indexes }: { indexes: number[] }) {
  const navigation = useStack();
  const { opened } = usePackage();
  const entries = useMemo(() => indexes.map((index) => opened.directory.entry(index)), [opened, indexes]);
  const job = useLive(extractor.job);
  const [step, setStep] = useState<'choose' | 'picking' | 'started'>('choose');

  async function start() {
    setStep('picking');
    const folder = await device
      .pickFolder()
      .catch((error) => showNotice(`Could not choose a folder: ${messageOf(error)}`));
    if (!folder || !navigation.isFocused()) return setStep('choose');
    setStep('started');
    const result = await extractor.run(opened, entries, folder);
    const isHere = navigation.isFocused();
    const details = { label: 'Details', onPress: () => navigator.navigate('Extract') };
    showNotice(summarizeExtraction(result), needsDetails(result) && !isHere ? details : undefined);
    if (isHere && !needsDetails(result)) navigation.goBack();
  }

  if (job.state === 'running') {
    return (
      <>
        {step !== 'started' && <Callout text="Another extraction is running. This one can start when it is done." />}
        <RunningJob />
      </>
    );
  }
  const choose = { label: 'Choose folder', onPress: start, disabled: step === 'picking' };
  return (
    <>
      {step === 'started' ? (
        <ExtractResult job={job} />
      ) : (
        <Figures
          figures={[
            { label: entries.length === 1 ? 'File' : 'Files', value: formatCount(entries.length) },
            { label: 'Total size', value: formatSize(sumOf(entries, (entry) => entry.sizeBytes)) },
          ]}
        />
      )}
      <Buttons action={step !== 'started' || job.state === 'failed' ? choose : undefined} />
    </>
  );
}

export function Extract({ route: { params }, navigation }: ScreenProps<'Extract'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={useTap(navigation.goBack)} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={RISE}
        role="dialog"
        aria-label="Extract"
        style={[styles.sheet, { paddingBottom: bottom }]}
      >
        <AppText role="heading" style={styles.title}>
          Extract
        </AppText>
        {params ? (
          <NewJob indexes={params.entries} />
        ) : (
          <>
            <ExtractResult job={extractor.job.getState()} />
            <Buttons />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    backgroundColor: colors.elevation.level2,
  },
  title: { paddingHorizontal: 12, paddingTop: 16, paddingBottom: 4, fontSize: 20, lineHeight: 26 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, padding: 10 },
}));
