name: Insulin aspart
ingredients: ['insulin aspart, human']
route: injection
class: Rapid-acting insulin
category: diabetes
otherNames: [aspart]
brands: [NovoLog, NovoRapid, Fiasp, Trurapi, Merilog, Kirsty, Garzulys, NovoLog FlexPen]
setId: 30c64769-d2f7-4604-ac9e-2a6bc09506c9
uses: Covers the rise in blood sugar at mealtimes in adults and children with diabetes.
dosage: Inject under the skin 5 to 10 minutes before eating, using a different spot each time, or give it by pump. Your diabetes team sets the units, usually alongside a long-acting insulin. Faster brands such as Fiasp have their own timing.
interactions: Other diabetes medicines, ACE inhibitors and fluoxetine can lower sugar further; steroids and some antipsychotics raise it. Beta blockers hide lows, and pioglitazone can cause heart failure with insulin.
warnings: A dose without food can cause a dangerous low, so keep glucose near and check the pen's name every time. If a pump fails, ketoacidosis can develop within hours. Never share a pen. If you are sweating, shaky or confused, test and treat the low before injecting.
pregnancy: Trials in pregnant women found no link with birth defects. Your needs will change as the months pass.
breastfeeding: Fine while breastfeeding, though you may need less.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol can cause a delayed low, including overnight.
cautionWith: [kidney_disease, liver_disease]
