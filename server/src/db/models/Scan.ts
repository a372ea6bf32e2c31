import type {
  Candidate,
  ConditionFinding,
  Grade,
  Identity,
  PhotoProblem,
  Prefill,
  Scan as ScanReply,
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
import type { PrintingHints } from '../../recognition/types';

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
  declare jobId: string | null;
  declare heartbeatAt: Date | null;
  declare recoveryCount: CreationOptional<number>;
  declare candidates: CreationOptional<Candidate[]>;
  declare chosenIndex: number | null;
  declare identity: Identity | null;
  declare workId: string | null;
  declare prefill: Prefill | null;
  declare photoProblem: PhotoProblem | null;
  declare printingHints: PrintingHints | null;
  declare printingEvidence: string | null;
  declare isPrintingConfirmed: CreationOptional<boolean>;
  declare conditionGrade: Grade;
  declare gradeSource: ScanReply['gradeSource'];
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
      heartbeatAt: DataTypes.DATE,
      recoveryCount: DataTypes.INTEGER,
      candidates: DataTypes.JSONB,
      chosenIndex: DataTypes.INTEGER,
      identity: DataTypes.JSONB,
      workId: DataTypes.UUID,
      prefill: DataTypes.JSONB,
      photoProblem: DataTypes.TEXT,
      printingHints: DataTypes.JSONB,
      printingEvidence: DataTypes.TEXT,
      isPrintingConfirmed: DataTypes.BOOLEAN,
      conditionGrade: DataTypes.TEXT,
      gradeSource: DataTypes.TEXT,
      conditionFindings: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'scans' },
  );
}
