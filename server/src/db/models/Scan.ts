import type {
  Candidate,
  ConditionFinding,
  CopyDetails,
  Description,
  Grade,
  GradeSource,
  PhotoProblem,
  Prefill,
  ScanErrorCode,
  ScanStatus,
} from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Mark } from '../../catalog/marks/types';
import type { PrintingLabels } from '../../catalog/types';

export interface StoredCandidate extends Candidate {
  printingEvidence: string | null;
  /** Of a poster that was named from its own words and prints no year. */
  decade?: number | null;
}

export class Scan extends Model<
  InferAttributes<Scan>,
  InferCreationAttributes<Scan>
> {
  declare id: string;
  declare userId: string;
  declare imageKey: string;
  declare displayImageKey: string;
  declare status: ScanStatus;
  declare errorCode: ScanErrorCode | null;
  declare retryCount: CreationOptional<number>;
  declare jobId: string;
  declare candidates: CreationOptional<StoredCandidate[]>;
  declare chosenIndex: number | null;
  declare isMatchConfirmed: CreationOptional<boolean>;
  declare identity: Description | null;
  declare decade: number | null;
  declare copyDetails: CreationOptional<Partial<CopyDetails>>;
  declare previousLabels: CreationOptional<Record<string, PrintingLabels>>;
  declare marks: CreationOptional<Mark[]>;
  declare workId: string | null;
  declare prefill: Prefill | null;
  declare photoProblem: PhotoProblem | null;
  declare printingId: string | null;
  declare isPrintingConfirmed: CreationOptional<boolean>;
  declare conditionGrade: Grade;
  declare gradeSource: GradeSource;
  declare conditionFindings: CreationOptional<ConditionFinding[]>;
  declare createdAt: Date;
}

export function initScan(sequelize: Sequelize): void {
  Scan.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      imageKey: DataTypes.UUID,
      displayImageKey: DataTypes.UUID,
      status: DataTypes.TEXT,
      errorCode: DataTypes.TEXT,
      retryCount: DataTypes.INTEGER,
      jobId: DataTypes.UUID,
      candidates: DataTypes.JSONB,
      chosenIndex: DataTypes.INTEGER,
      isMatchConfirmed: DataTypes.BOOLEAN,
      identity: DataTypes.JSONB,
      decade: DataTypes.INTEGER,
      copyDetails: DataTypes.JSONB,
      previousLabels: DataTypes.JSONB,
      marks: DataTypes.JSONB,
      workId: DataTypes.UUID,
      prefill: DataTypes.JSONB,
      photoProblem: DataTypes.TEXT,
      printingId: DataTypes.UUID,
      isPrintingConfirmed: DataTypes.BOOLEAN,
      conditionGrade: DataTypes.TEXT,
      gradeSource: DataTypes.TEXT,
      conditionFindings: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'scans' },
  );
}
