import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, type FlexWidgetStyle, type HexColor } from 'react-native-android-widget';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme';
import type { WidgetContent, WidgetTask } from '../types';
import {
  COMPLETE_ACTION,
  drawAddIcon,
  getLinkProps,
  WidgetIcon,
  WidgetText,
  type WidgetColors,
  type WidgetProps,
} from './primitives';

const NOW_CARD_HEIGHT = 58;
const DOT_SIZE = 7;
const RING_RADIUS = 13;
const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

function drawProgressRing(progress: number, { accent, surfaceRaised }: WidgetColors): string {
  const circle = `cx="22" cy="22" r="${RING_RADIUS}" stroke-width="4"`;
  const length = 2 * Math.PI * RING_RADIUS;
  const arc = `<circle ${circle} stroke="${accent}" stroke-dasharray="${progress * length} ${length}" transform="rotate(-90 22 22)"/>`;
  return `<circle ${circle} stroke="${surfaceRaised}"/>${progress > 0 ? arc : ''}`;
}

/** Returns how many whole rows fit under the header and the Now card. */
function countVisibleRows(height: number): number {
  const contentHeight = (height - 2 * SPACING.sm) / Math.max(1, PixelRatio.getFontScale());
  return Math.max(
    0,
    Math.floor((contentHeight - MIN_TOUCH_SIZE - NOW_CARD_HEIGHT) / MIN_TOUCH_SIZE),
  );
}

type TaskRowProps = { task: WidgetTask; colors: WidgetColors; now?: WidgetContent['now'] };

/** With `now`, the row is the Now card. */
function TaskRow({ task, colors, now }: TaskRowProps): JSX.Element {
  const cardStyle: FlexWidgetStyle = {
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentBackground,
  };
  const dotStyle: FlexWidgetStyle = {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: now ? SPACING.sm : 0,
    marginRight: SPACING.xs,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: task.projectColor as HexColor,
  };

  return (
    <FlexWidget style={{ ...ROW_STYLE, ...(now && cardStyle) }}>
      <WidgetIcon
        shapes={`<rect x="11" y="11" width="22" height="22" rx="7" stroke="${colors.textSecondary}" stroke-width="1.5"/>`}
        clickAction={COMPLETE_ACTION}
        clickActionData={{ taskId: task.id }}
        accessibilityLabel={task.completeLabel}
      />
      <FlexWidget {...getLinkProps(task.url, `${task.title}, ${task.detail}`)} style={{ flex: 1 }}>
        <WidgetText text={task.title} variant={now ? 'button' : 'row'} color={colors.text} />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          {now && <WidgetText text={now.label} variant="overline" color={colors.accent} />}
          <FlexWidget style={dotStyle} />
          <WidgetText
            text={task.detail}
            variant="caption"
            color={task.isOverdue ? colors.warning : colors.textSecondary}
          />
        </FlexWidget>
      </FlexWidget>
      {now && (
        <WidgetIcon
          {...getLinkProps(now.focusLink.url, now.focusLink.label)}
          shapes={`<path d="M17 14l13 8-13 8z" stroke="${colors.accent}" stroke-width="2"/>`}
        />
      )}
    </FlexWidget>
  );
}

export function TodayWidget({ content, colors, height }: WidgetProps): JSX.Element {
  const { title, subtitle, progress, now, message, todayUrl, addLink } = content;
  const nextTasks = content.nextTasks.slice(0, countVisibleRows(height));

  return (
    <FlexWidget
      {...getLinkProps(todayUrl, `${title}, ${now ? subtitle : message}`)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACING.sm,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={ROW_STYLE}>
        <WidgetIcon shapes={drawProgressRing(progress, colors)} />
        <FlexWidget style={{ flex: 1 }}>
          <WidgetText text={title} variant="button" color={colors.text} />
          {subtitle && (
            <WidgetText text={subtitle} variant="caption" color={colors.textSecondary} />
          )}
        </FlexWidget>
        <WidgetIcon {...getLinkProps(addLink.url, addLink.label)} shapes={drawAddIcon(colors)} />
      </FlexWidget>
      {now ? (
        <TaskRow task={now.task} colors={colors} now={now} />
      ) : (
        <FlexWidget style={{ ...ROW_STYLE, flex: 1, justifyContent: 'center' }}>
          <WidgetText text={message} variant="body" color={colors.textSecondary} maxLines={2} />
        </FlexWidget>
      )}
      {nextTasks.map((task) => (
        <TaskRow key={task.id} task={task} colors={colors} />
      ))}
    </FlexWidget>
  );
}
