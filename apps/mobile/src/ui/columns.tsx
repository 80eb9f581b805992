import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GutterContext, useLayout } from "./layout";
import { spacing } from "./tokens";

const INNER_GUTTER = spacing.md;

/** Holds the row at `index` of a list that has two columns when the layout is wide. */
export function ColumnCell({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const { gutter, isWide } = useLayout();
  const outerPadding = { [index % 2 === 0 ? "paddingLeft" : "paddingRight"]: gutter - INNER_GUTTER };
  return (
    <View style={isWide && outerPadding}>
      <GutterContext value={isWide ? INNER_GUTTER : gutter}>{children}</GutterContext>
    </View>
  );
}

/** Lays out children that apply their own gutters: in two columns when the layout is wide, else in one. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={isWide && styles.columns}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={isWide && styles.half}>
          <ColumnCell index={index}>{child}</ColumnCell>
        </View>
      ))}
    </View>
  );
}

interface BlockColumnsProps {
  gap: number;
  leading: ReactNode;
  trailing: ReactNode;
}

/** Two stacks of blocks without gutters: side by side when the layout is wide, else one below the other. */
export function BlockColumns({ gap, leading, trailing }: BlockColumnsProps): ReactNode {
  const { isWide } = useLayout();
  const stackStyle = [{ gap }, isWide && styles.fill];
  return (
    <View style={isWide ? styles.blocks : { gap }}>
      <View style={stackStyle}>{leading}</View>
      {trailing ? <View style={stackStyle}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap" },
  half: { width: "50%" },
  blocks: { flexDirection: "row", gap: 2 * INNER_GUTTER },
  fill: { flex: 1 },
});
