import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { ResourceState } from '../../../components/ResourceState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { formatRelativeDay, formatTime } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { DecisionButtons } from '../components/DecisionButtons';
import { ReinstateButton } from '../components/ReinstateButton';
import { ReportDetails } from '../components/ReportDetails';
import { useReport } from '../store/useReports';

const renderFooter = report => {
  if (report.state === 'open') return <DecisionButtons report={report} />;
  return (
    report.target.isSuspended && <ReinstateButton target={report.target} />
  );
};

export const ReportReview = ({ route }) => {
  const { t } = useTranslation();
  const resource = useReport(route.params.reportId);
  const report = resource.data;
  const subtitle =
    report &&
    joinDetails(
      t(`moderation.sources.${report.source}`),
      formatRelativeDay(report.createdAt),
      formatTime(report.createdAt),
    );
  return (
    <Screen
      header={
        <Header title={t('moderation.reportTitle')} subtitle={subtitle} />
      }
      offlineMessage={t('moderation.offline')}
      footer={report && renderFooter(report)}
    >
      <ScrollContent onRefresh={resource.refresh}>
        {report ? (
          <ReportDetails report={report} />
        ) : (
          <ResourceState resource={resource} />
        )}
      </ScrollContent>
    </Screen>
  );
};
