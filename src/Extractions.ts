import { create } from 'zustand';
import type { ExtractionJob } from './inspect/files/extraction';
import { extractor } from './Packages';

interface Extractions {
  /** The running job, and each ended one until its result is dismissed. The latest is first. */
  jobs: ExtractionJob[];
  isSheetOpen: boolean;
}

export const useExtractions = create<Extractions>(() => ({ jobs: [], isSheetOpen: false }));

const allBut = (id: number) => useExtractions.getState().jobs.filter((job) => job.id !== id);

extractor.job.subscribe((job) => useExtractions.setState({ jobs: [job, ...allBut(job.id)] }));

export const dismissExtraction = (id: number) => useExtractions.setState({ jobs: allBut(id) });

export const useExtraction = (id: number) => useExtractions(({ jobs }) => jobs.find((job) => job.id === id));
