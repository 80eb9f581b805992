import type { FfmpegProblem } from "@mantel/contract/management";
import { TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Section } from "../../ui/page";
import { IconTile, Row } from "../../ui/row";

/** Renders nothing while the server's ffmpeg is complete. */
export function FfmpegProblems(): ReactNode {
  const { data: problems = [] } = useQuery<FfmpegProblem[]>("/api/admin/ffmpeg-problems");
  if (problems.length === 0) return null;
  return (
    <Section title="Needs attention">
      <ul className="card">
        {problems.map(({ title, description }) => (
          <Row key={title} leading={<IconTile icon={TriangleAlert} />} title={title} subtitle={description} />
        ))}
      </ul>
    </Section>
  );
}
