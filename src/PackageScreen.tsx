import { createContext, useContext, useState, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { EmptyState, type EmptyStateProps } from './ui/EmptyState';
import { useLive } from './ui/Hooks';
import type { PackageReport } from './inspect/model';
import type { OpenPackage } from './inspect/open/openPackage';
import { formatShare, sentence } from './inspect/text';
import { shelf } from './Packages';
import { colorOfPackage } from './Palette';
import { Progress } from './ui/Progress';
import { Screen, type FrameProps } from './ui/Screen';
import { themeFor, useAppTheme } from './Theme';

const PackageContext = createContext<OpenPackage | null>(null);

/** Gives a route its package, and the package's colour. */
export function PackageScope({ packageId, children }: { packageId: string; children: ReactNode }) {
  // Looked up once: the screen is still drawn while it slides out, after its package has closed.
  const [opened] = useState(() => shelf.get(packageId));
  if (!opened) throw new Error('This package has been closed.');
  const { scheme } = useAppTheme();
  const packageName = useLive(opened.report, (report) => report.packageName);
  return (
    <PackageContext value={opened}>
      <ThemeProvider theme={themeFor(scheme, colorOfPackage(packageName))}>{children}</ThemeProvider>
    </PackageContext>
  );
}

export function usePackage(): { opened: OpenPackage; report: PackageReport; packageId: string } {
  const opened = useContext(PackageContext);
  if (!opened) throw new Error('This screen has no package.');
  return { opened, report: useLive(opened.report), packageId: opened.id };
}

export const titleOf = (report: PackageReport, opened: OpenPackage): string =>
  report.label?.trim() || report.packageName || opened.name;

/** A screen of an open package. It names the package, and says while a bundle is still being read. */
export function PackageScreen({ children, ...frame }: FrameProps) {
  const { opened, report } = usePackage();
  return (
    <Screen subtitle={titleOf(report, opened)} {...frame}>
      {!report.complete && <BundleProgress opened={opened} />}
      {children}
    </Screen>
  );
}

function BundleProgress({ opened }: { opened: OpenPackage }) {
  const progress = useLive(opened.progress);
  return (
    <Progress
      label={`Reading the bundle’s APKs, ${formatShare(progress, 1)}. What is shown is partial.`}
      fraction={progress}
    />
  );
}

/** Says that there is nothing only once that is known. */
export function NothingFound(props: EmptyStateProps) {
  if (usePackage().report.complete) return <EmptyState {...props} />;
  return <EmptyState icon="hourglass" title="Still reading" hint="This fills in as the bundle’s APKs are read." />;
}

export function UndecodedManifest({ fault }: { fault: string }) {
  return <EmptyState icon="file-exclamation" title="Manifest could not be decoded" hint={sentence(fault)} />;
}

export function describePartial({ partial, splitName }: PackageReport): string | null {
  if (partial === 'split') return `Only part of an app: this is the split “${splitName}”, without its base.`;
  return partial && 'Only part of an app: this base needs split APKs that are not here.';
}
