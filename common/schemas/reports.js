import { fields, yup } from './fields.js';

export const REPORT_REASONS = ['harassment', 'fake', 'notWoman', 'other'];
export const MAX_REPORT_NOTE_LENGTH = 1000;
export const MAX_REPORTS_PER_DAY = 20;
export const QUOTED_MESSAGE_COUNT = 20;
export const MAX_EDITOR_MESSAGE_LENGTH = 500;

const reason = fields.choice(REPORT_REASONS).required({ code: 'reportReason' });

export const reportFormSchema = yup.object({
  reason,
  note: fields.paragraph(MAX_REPORT_NOTE_LENGTH).default(''),
  shouldBlock: yup.boolean().default(false),
});

export const reportSchema = reportFormSchema.shape({
  id: fields.id().required(),
  memberId: fields.id().required(),
  source: fields.choice(['profile', 'chat', 'selfie']).default('profile'),
  connectionId: fields
    .id()
    .nullable()
    .when('source', {
      is: 'profile',
      otherwise: schema => schema.required(),
    }),
});

/** What a warned or suspended member is told. */
export const noticeSchema = yup.object({
  reason,
  message: fields.paragraph(MAX_EDITOR_MESSAGE_LENGTH).default(''),
});

/** `reason` defaults to that of the report. */
export const decisionSchema = noticeSchema.shape({
  action: fields.choice(['dismiss', 'warn', 'suspend']).required(),
  reason: fields.choice(REPORT_REASONS),
});
