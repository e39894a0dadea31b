import { assertValid, found, JournalError } from '../../src/data/JournalError';
import type { JournalStore, StoreSources } from '../../src/data/JournalStore';
import { endAsOf } from '../../src/domain/attackTimes';
import { getUseInstant } from '../../src/domain/doses';
import { cleanDraft, cleanTime, cleanTreatmentDraft } from '../../src/domain/drafts';
import { compareByUse, nameError, sameNameAs } from '../../src/domain/names';
import { matchesQuery } from '../../src/domain/search';
import { clampSeverity } from '../../src/domain/severity';
import { cleanLine } from '../../src/domain/text';
import { guessTreatmentType } from '../../src/domain/treatmentTypes';
import { draftErrors, endErrors, validateTreatmentUses } from '../../src/domain/validation';
import { isWithin, monthPeriod } from '../../src/utils/time';

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const emptyJournal = () => ({ attacks: [], items: [], justEndedId: null });

/**
 * A `JournalStore` on plain objects. An attack holds its links of every kind in one list, and a
 * link to a treatment has the use's fields too.
 */
export function createMemoryStore({
  now,
  newId,
}: StoreSources): JournalStore & { failNextWrite: () => void } {
  let state = emptyJournal();
  let isFailing = false;

  const attackBy = (id) => state.attacks.find((attack) => attack.id === id);
  const ongoing = () => state.attacks.find((attack) => attack.endAt === null);
  const isAnotherOngoing = (id) => ongoing() !== undefined && ongoing().id !== id;
  const itemsOf = (kind) => state.items.filter((item) => item.kind === kind);
  const itemBy = (kind, id) => itemsOf(kind).find((item) => item.id === id);
  const itemNamed = (kind, name) => itemsOf(kind).find((item) => sameNameAs(name)(item.name));
  const allLinks = () =>
    state.attacks.flatMap((attack) => attack.links.map((link) => ({ attack, link })));
  const linksTo = (id) => allLinks().filter(({ link }) => link.itemId === id);
  const findUse = (id) => allLinks().find(({ link }) => link.id === id);
  const update = (attack, fields = {}) => void Object.assign(attack, fields, { updatedAt: now() });

  function toAttack(stored) {
    if (!stored) return null;
    const { links, ...fields } = stored;
    const linked = (kind, detail = (_link, item) => ({ id: item.id })) =>
      links.flatMap(({ itemId, ...link }) => {
        const item = itemBy(kind, itemId);
        return item ? { ...detail(link, item), name: item.name } : [];
      });
    const toUse = (link, { id, type }) => ({ ...link, attackId: stored.id, treatmentId: id, type });
    const treatments = linked('treatment', toUse);
    return { ...fields, triggers: linked('trigger'), symptoms: linked('symptom'), treatments };
  }

  const newestFirst = () =>
    state.attacks
      .map(toAttack)
      .reverse()
      .sort((a, b) => b.startAt - a.startAt);

  function lastDose(id) {
    const doses = linksTo(id).filter(({ link }) => link.dose !== null);
    doses.sort((a, b) => getUseInstant(a.link, a.attack) - getUseInstant(b.link, b.attack));
    return doses.at(-1)?.link.dose ?? null;
  }

  const listItems = (listed) =>
    itemsOf(listed)
      .map(({ kind, type, ...item }) => ({
        ...item,
        useCount: linksTo(item.id).length,
        ...(kind === 'treatment' && { type, lastDose: lastDose(item.id) }),
      }))
      .sort(compareByUse);

  function linkTo(kind, name) {
    if (!itemNamed(kind, name)) {
      const type = guessTreatmentType(name);
      state.items.push({ kind, id: newId(), name, type, hidden: false, createdAt: now() });
    }
    return { itemId: itemNamed(kind, name).id };
  }

  const linkToUse = ({ name, dose, takenAt, helped }, id) => ({
    ...linkTo('treatment', name),
    ...{ id, dose, takenAt, helped },
  });

  function setEnd(id, instant) {
    const attack = found(attackBy(id));
    const endAt = cleanTime(instant);
    assertValid(endErrors({ startAt: attack.startAt, endAt }, isAnotherOngoing(id)));
    update(attack, { endAt });
  }

  function deleteItem(kind, id) {
    if (!itemBy(kind, id)) return;
    state.items = state.items.filter((item) => item.id !== id);
    for (const attack of state.attacks) attack.links = attack.links.filter((l) => l.itemId !== id);
  }

  const reads = {
    listAttacks: (month, triggerId) =>
      newestFirst()
        .filter(({ startAt }) => isWithin(startAt, monthPeriod(month)))
        .filter(({ triggers }) => !triggerId || triggers.some(({ id }) => id === triggerId)),
    listAttacksTouching: (period) =>
      newestFirst().filter(
        (attack) =>
          (attack.startAt < period.to && (attack.endAt ?? Infinity) > period.from) ||
          attack.treatments.some((use) => isWithin(getUseInstant(use, attack), period)),
      ),
    pageAttacks: ({ offset, limit, search = '' }) =>
      newestFirst()
        .filter(({ notes, triggers, symptoms, treatments }) => {
          const names = [...triggers, ...symptoms, ...treatments].map(({ name }) => name);
          return matchesQuery(search)([notes, ...names].join(' '));
        })
        .slice(offset, offset + limit),
    getAttack: (id) => toAttack(attackBy(id)),
    getOngoing: () => toAttack(ongoing()),
    getJustEnded: () => toAttack(attackBy(state.justEndedId)),
    getFirstStart: () => newestFirst().at(-1)?.startAt ?? null,
    listTriggers: () => listItems('trigger'),
    listSymptoms: () => listItems('symptom'),
    listTreatments: () => listItems('treatment'),
    countAttacksWith: (kind, id) =>
      itemBy(kind, id) ? new Set(linksTo(id).map(({ attack }) => attack)).size : 0,
  };

  const writes = {
    saveAttack(given) {
      const draft = cleanDraft(given);
      const { id, triggers, symptoms, treatments, startAt, endAt, severity, locations } = draft;
      const isNew = id === undefined;
      const attack = isNew ? { id: newId(), createdAt: now(), links: [] } : found(attackBy(id));
      assertValid(draftErrors(draft, now(), isAnotherOngoing(id)));
      if (isNew) state.attacks.push(attack);

      const freeIds = new Set(attack.links.flatMap((link) => link.id ?? []));
      const links = [
        ...triggers.map((name) => linkTo('trigger', name)),
        ...symptoms.map((name) => linkTo('symptom', name)),
        ...treatments.map((use) => linkToUse(use, freeIds.delete(use.id) ? use.id : newId())),
      ];
      update(attack, { startAt, endAt, severity, locations, notes: draft.notes, links });
      return toAttack(attack);
    },
    endAttack(id, at) {
      const { startAt, endAt } = found(attackBy(id));
      if (endAt !== null) return;
      setEnd(id, endAsOf(startAt, at));
      state.justEndedId = id;
    },
    setEnd,
    stepSeverity(id, step) {
      const attack = found(attackBy(id));
      update(attack, { severity: clampSeverity(attack.severity + step) });
    },
    dismissJustEnded: () => void (state.justEndedId = null),
    deleteAttack: (id) => void (state.attacks = state.attacks.filter((a) => a.id !== id)),

    addTreatmentUse(attackId, given) {
      const attack = found(attackBy(attackId));
      const use = cleanTreatmentDraft(given);
      assertValid(validateTreatmentUses([use]));
      const isNew = !itemNamed('treatment', use.name);
      const link = linkToUse(use, newId());
      update(attack, { links: [...attack.links, link] });
      return { useId: link.id, newTreatmentId: isNew ? link.itemId : null };
    },
    undoTreatmentUse({ useId, newTreatmentId }) {
      if (!findUse(useId)) return;
      const { attack, link } = findUse(useId);
      update(attack, { links: attack.links.filter((other) => other !== link) });
      if (linksTo(newTreatmentId).length === 0) deleteItem('treatment', newTreatmentId);
    },
    rateTreatmentUse(useId, helped) {
      const { attack, link } = found(findUse(useId));
      link.helped = helped;
      update(attack);
    },

    renameItem(kind, id, text) {
      const item = found(itemBy(kind, id));
      if (nameError(text)) throw new JournalError('invalid');
      if ((itemNamed(kind, text) ?? item) !== item) throw new JournalError('name_taken');
      item.name = cleanLine(text);
      item.type ??= guessTreatmentType(item.name);
    },
    hideItem: (kind, id, hidden) => void (found(itemBy(kind, id)).hidden = hidden),
    setTreatmentType: (id, type) => void (found(itemBy('treatment', id)).type = type),
    mergeItems(kind, fromId, intoId) {
      const [from, into] = [found(itemBy(kind, fromId)), found(itemBy(kind, intoId))];
      if (from === into) throw new JournalError('invalid');
      const detail = ({ attack, link }) =>
        JSON.stringify([attack.id, link.dose, link.takenAt, link.helped]);
      const kept = new Set(linksTo(intoId).map(detail));
      for (const use of linksTo(fromId)) if (!kept.has(detail(use))) use.link.itemId = intoId;
      into.type ??= from.type;
      deleteItem(kind, fromId);
    },
    deleteItem,
    deleteAll: () => void (state = emptyJournal()),
  };

  function inTransaction(change) {
    const before = copy(state);
    try {
      if (isFailing) throw new JournalError('write_failed');
      const result = change();
      if (ongoing()?.id === state.justEndedId) state.justEndedId = null;
      return result;
    } catch (error) {
      state = before;
      throw error;
    } finally {
      isFailing = false;
    }
  }

  const calls = Object.entries({ ...reads, ...writes }).map(([name, call]) => [
    name,
    async (...args) => copy(name in writes ? inTransaction(() => call(...args)) : call(...args)),
  ]);
  return { ...Object.fromEntries(calls), failNextWrite: () => void (isFailing = true) };
}
