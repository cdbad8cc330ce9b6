name: Insulin glargine
ingredients: [insulin glargine]
route: injection
class: Long-acting insulin
category: diabetes
otherNames: [glargine]
brands:
  - Lantus
  - Basaglar
  - Toujeo
  - Semglee
  - Abasaglar
  - Rezvoglar
  - Lantus SoloStar
  - Basaglar KwikPen
  - Basalog
  - Optisulin
  - Glaritus
setId: d5e07a0c-7e14-4756-9152-9fea485d654a
uses: Supplies all-day background insulin in type 1 and type 2 diabetes.
dosage: Inject it into the belly, thigh or upper arm at the same time once a day, moving the spot around. The units are set from your own readings. It should look clear and must not be mixed with another insulin.
interactions: Other diabetes medicines, ACE inhibitors and high-dose aspirin can increase its effect, while steroids and thiazides reduce it. Beta blockers can conceal a low. Report breathlessness or swelling if you also take pioglitazone.
warnings: Sweating, shaking or confusion means low blood sugar, which can be life-threatening; treat it before you inject. Always carry fast sugar, and make sure those around you know to call an ambulance if you cannot be roused. Check the label before injecting, change brand only with advice, and never share pens or needles.
pregnancy: Studies have not linked it with harm to the baby, and good sugar control matters greatly.
breastfeeding: Compatible with breastfeeding. Your dose often drops after the birth.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Drinking on an empty stomach can cause a serious low.
cautionWith: [kidney_disease, liver_disease]
