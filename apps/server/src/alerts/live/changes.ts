import type { LiveMessage, Topic } from '@ffm/models';
import type { Viewer } from '../audience';

/** What has changed in one network since its sockets were last told. */
export class Changes {
  private readonly networkWide = new Set<Topic>();
  private readonly byCompany = new Map<string, Set<Topic>>();

  get isEmpty(): boolean {
    return this.networkWide.size === 0 && this.byCompany.size === 0;
  }

  add(topics: Topic[], companyIds: string[]): void {
    if (companyIds.length === 0) topics.forEach((topic) => this.networkWide.add(topic));
    for (const id of companyIds) this.byCompany.set(id, new Set([...(this.byCompany.get(id) ?? []), ...topics]));
  }

  /** Neither the ids nor the topics of companies that the viewer does not see. */
  messageFor(viewer: Viewer): LiveMessage | null {
    const seen = [...this.byCompany].filter(([companyId]) => viewer.sees(companyId));
    const topics = new Set([...this.networkWide, ...seen.flatMap(([, ofCompany]) => [...ofCompany])]);
    return topics.size > 0 ? { type: 'changed', topics: [...topics], companyIds: seen.map(([id]) => id) } : null;
  }
}
