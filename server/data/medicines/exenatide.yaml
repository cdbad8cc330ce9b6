name: Exenatide
ingredients: [exenatide]
route: injection
class: GLP-1 injection for blood sugar
category: diabetes
otherNames: []
brands: [Byetta]
setId: 53d03c03-ebf7-418d-88a8-533eabd2ee4f
uses: Improves blood sugar in adults with type 2 diabetes.
dosage: Inject 5 mcg under the skin in the hour before your two main meals, at least 6 hours apart, and never after eating. It can go up to 10 mcg after a month. The weekly form is a different product.
doseFacts:
  - { label: Usual start, value: 5 mcg }
  - { label: How often, value: Twice a day }
interactions: Insulin and sulfonylureas can cause lows with it. It slows the uptake of tablets, and can raise the INR on warfarin.
warnings: Severe belly pain may be the pancreas or gallbladder. Lasting vomiting can injure the kidneys, and unusual bruising needs a blood count. Tell the anaesthetist before any operation, and never share a pen. If it has ever lowered your platelets, it must not be used again.
pregnancy: Experience is limited, and insulin is the usual choice.
breastfeeding: It has not been studied in nursing mothers.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
