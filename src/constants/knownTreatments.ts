import type { TreatmentType } from '../types/journal';

const list = (names: string): string[] => names.trim().split(/,\s*/);

/** Well-known generic and brand names, in lower case, without accents or punctuation. */
export const KNOWN_TREATMENTS: Record<TreatmentType, readonly string[]> = {
  simple_painkiller: list(`
    acetaminophen, acetylsalicylic acid, apap, aspirin, celecoxib, dexketoprofen, diclofenac,
    dipyrone, ibuprofen, indometacin, indomethacin, ketoprofen, ketorolac, mefenamic acid,
    metamizole, naproxen, paracetamol, tolfenamic acid, advil, aleve, brufen, cambia, clotam,
    doliprane, motrin, naprosyn, nurofen, panadol, toradol, tylenol, voltaren, voltarol`),
  combination_painkiller: list(`
    butalbital, co codamol, cocodamol, co dydramol, anadin extra, excedrin, fioricet, fiorinal,
    mersyndol, migraleve, norco, nurofen plus, panadeine, panadol extra, percocet, solpadeine,
    syndol, thomapyrin, tramacet, tylenol 3, tylenol no 1, tylenol no 2, tylenol no 3, tylenol no 4,
    ultracet, vicodin`),
  triptan: list(`
    triptan, almotriptan, eletriptan, frovatriptan, naratriptan, rizatriptan, sumatriptan,
    zolmitriptan, almogran, amerge, axert, frova, imigran, imitrex, maxalt, migard, naramig, relpax,
    tosymra, treximet, zomig`),
  ergot: list('dhe, dihydroergotamine, ergotamine, cafergot, ergomar, migranal, trudhesa'),
  opioid: list(`
    butorphanol, codeine, dihydrocodeine, hydrocodone, hydromorphone, morphine, oxycodone,
    tapentadol, tramadol, oxycontin, ultram`),
  other_medicine: list(`
    domperidone, lasmiditan, metoclopramide, ondansetron, prochlorperazine, promethazine,
    rimegepant, ubrogepant, zavegepant, buccastem, compazine, motilium, nurtec, reglan, reyvow,
    ubrelvy, vydura, zavzpret, zofran`),
  not_medicine: list(`
    bath, coffee, cold compress, cold pack, dark room, food, fresh air, heat pack, ice, ice pack,
    lying down, massage, meditation, nap, rest, shower, sleep, tea, walk, water`),
};
