import { INVITATION_LIFETIME_DAYS } from '../../../src/domain/team/invitations';
import { renderMail } from '../mail/renderMail';

const SUMMARY_BY_ROLE = {
  member: 'You’ll work with every horse, the task board, the feed board and the team’s chat.',
  limited: 'You’ll see the horses shared with you and the tasks assigned to you, and can add notes.',
};

export function buildInvitationMail({ email, role, stableName, inviterName, appDownloadUrl }) {
  return {
    to: email,
    subject: `${inviterName} invited you to ${stableName} on Forelock`,
    ...renderMail({
      heading: `Join ${stableName} on Forelock`,
      paragraphs: [
        `${inviterName} has invited you to the team at ${stableName}. Forelock is the app where they keep their horses’ records and daily work.`,
        SUMMARY_BY_ROLE[role],
      ],
      steps: [
        'Install Forelock on your phone.',
        `Sign in or create an account with ${email}`,
        'Verify your address if you’re asked to, then tap Accept.',
      ],
      link: appDownloadUrl && { title: 'Get Forelock', url: appDownloadUrl },
      footer: `This invitation expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
    }),
  };
}
