import type { EChartsCoreOption } from 'echarts/core'
import type { Colors } from './theme'

export type ChartData =
  | { kind: 'bar'; labels: string[]; values: number[] }
  /** A `null` is a gap in the line. With `percent`, values run from 0 to 100. */
  | { kind: 'line'; labels: string[]; values: (number | null)[]; percent?: boolean }
  /** `values[row][column]`, with the first row on top. */
  | { kind: 'heatmap'; rows: string[]; columns: string[]; values: number[][] }

/** Every figure of a chart in words, for those who cannot see it. */
export function describeChart(data: ChartData): string {
  if (data.kind === 'heatmap') {
    const cells = data.rows.flatMap((row, y) =>
      data.columns.flatMap((column, x) =>
        data.values[y]?.[x] ? `${row} ${column}: ${data.values[y][x]}` : [],
      ),
    )
    return cells.join(', ')
  }
  const unit = data.kind === 'line' && data.percent ? '%' : ''
  return data.labels
    .flatMap((label, index) => (data.values[index] == null ? [] : `${label}: ${data.values[index]}${unit}`))
    .join(', ')
}

export function chartOption(data: ChartData, colors: Colors): EChartsCoreOption {
  // Without a line height, echarts takes the width of a Chinese character, and cuts labels off where no font has one.
  const axisLabel = { color: colors.muted, fontSize: 12, lineHeight: 12, hideOverlap: true }
  const categories = (names: string[]) => ({
    type: 'category',
    data: names,
    axisLabel,
    axisTick: { show: false },
    axisLine: { lineStyle: { color: colors.ink } },
  })
  const amounts = {
    type: 'value',
    min: 0,
    minInterval: 1,
    splitNumber: 4,
    axisLabel,
    splitLine: { lineStyle: { color: colors.rule } },
  }
  // Drawn as part of the picture and not as HTML, so it works on phones and a label can never become markup.
  const tooltip = {
    renderMode: 'richText',
    trigger: 'axis',
    confine: true,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    textStyle: { color: colors.ink },
  }
  const base = {
    animation: false,
    color: [colors.accent],
    grid: { top: 12, right: 8, bottom: 4, left: 4 },
    tooltip,
  }

  switch (data.kind) {
    case 'bar':
      return {
        ...base,
        xAxis: categories(data.labels),
        yAxis: amounts,
        series: [{ type: 'bar', data: data.values, barMaxWidth: 40 }],
      }
    case 'line':
      return {
        ...base,
        tooltip: {
          ...tooltip,
          valueFormatter: (value?: number) => (value == null ? '–' : `${value}${data.percent ? '%' : ''}`),
        },
        xAxis: categories(data.labels),
        yAxis: data.percent
          ? {
              ...amounts,
              max: Math.max(100, ...data.values.map(Number)),
              interval: 25,
              axisLabel: { ...axisLabel, formatter: '{value}%' },
            }
          : amounts,
        series: [{ type: 'line', data: data.values, symbol: 'circle', symbolSize: 8, showAllSymbol: true }],
      }
    case 'heatmap':
      return {
        ...base,
        tooltip: { ...tooltip, trigger: 'item' },
        xAxis: { ...categories(data.columns), axisLine: { show: false } },
        yAxis: { ...categories(data.rows), axisLine: { show: false }, inverse: true },
        visualMap: {
          show: false,
          min: 0,
          max: Math.max(1, ...data.values.flat()),
          inRange: { color: [colors.sunken, colors.accent] },
        },
        series: [
          {
            type: 'heatmap',
            data: data.values.flatMap((row, y) => row.map((value, x) => [x, y, value])),
            itemStyle: { borderColor: colors.page, borderWidth: 2 },
          },
        ],
      }
  }
}
