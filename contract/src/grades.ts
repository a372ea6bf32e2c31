import { z } from 'zod';

export const GRADES = [
  'C10',
  'C9',
  'C8',
  'C7',
  'C6',
  'C5',
  'C4',
  'C3',
  'C2',
  'C1',
] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const gradeSourceSchema = z.enum(['suggested', 'assumed', 'user']);
export type GradeSource = z.infer<typeof gradeSourceSchema>;

/** Applies to an ungraded sale and to a photo that does not show condition. */
export const ASSUMED_GRADE: Grade = 'C6';

const LOWEST_GRADE_FACTOR = 0.15;

export function getGradeNumber(grade: Grade): number {
  return Number(grade.slice(1));
}

/** Falls in equal steps from 1.0 at C10 to 0.15 at C1. */
export function getGradeFactor(grade: Grade): number {
  const step = (1 - LOWEST_GRADE_FACTOR) / (GRADES.length - 1);
  return 1 - step * GRADES.indexOf(grade);
}

export const GRADE_DESCRIPTIONS: Record<
  Grade,
  { name: string; description: string }
> = {
  C10: {
    name: 'Mint',
    description: 'As it left the printer. No marks at all.',
  },
  C9: { name: 'Near mint', description: 'A pinhole or two, and little else.' },
  C8: {
    name: 'Very fine',
    description: 'Bright and clean, with light fold wear or small creases.',
  },
  C7: {
    name: 'Fine',
    description: 'Small tears at the edges, or short splits along the folds.',
  },
  C6: {
    name: 'Very good',
    description:
      'Clearly used: longer tears, tape on the back or chips in the margin.',
  },
  C5: {
    name: 'Good',
    description: 'Creasing, fading or yellowing that you see at a glance.',
  },
  C4: {
    name: 'Worn',
    description: 'Stained or brittle, with folds coming apart.',
  },
  C3: {
    name: 'Fair',
    description: 'Ragged edges, missing paper or ink showing through.',
  },
  C2: {
    name: 'Damaged',
    description: 'Heavy stains, spotting and tears across the artwork.',
  },
  C1: {
    name: 'Poor',
    description: 'Large parts lost or ruined. Collected only if very rare.',
  },
};
