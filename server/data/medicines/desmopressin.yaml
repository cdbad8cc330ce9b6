name: Desmopressin
ingredients: [desmopressin]
route: oral
class: Urine-reducing hormone
category: hormones
otherNames: [desmopressin acetate]
brands: [DDAVP, Desmotabs, DesmoMelt, Minirin, Nocdurna, Noqdirna, Stimate, Noctiva]
setId: 6d55baa9-2b62-469c-93ae-3909ab249332
uses: Reduces urine output in central diabetes insipidus and in bedwetting.
dosage: For diabetes insipidus, tablets start at 0.05 mg twice a day. For bedwetting from age 6, they start at 0.2 mg at bedtime, up to 0.6 mg. Melts and sprays are dosed differently.
interactions: Antidepressants, anti-inflammatories, opioids, carbamazepine and water tablets all make dangerously low sodium more likely.
warnings: It must not be used with moderate or severe kidney disease, or if your sodium has ever been low. Headache, vomiting, confusion or a fit can mean water overload and is an emergency. Ask for advice during fever or a stomach bug. With diabetes insipidus, missed doses are dangerous too.
pregnancy: Animal studies showed no harm, and it is normally continued when needed. The label is more cautious, as there are no controlled studies in women.
breastfeeding: Little if any was found in milk after a dose.
pregnancyRisk: low
breastfeedingRisk: low
food: For bedwetting, drink as little as possible from 1 hour before the dose until 8 hours after. With diabetes insipidus, ask your specialist how far to limit fluids.
cautionWith: [kidney_disease, heart_failure]
