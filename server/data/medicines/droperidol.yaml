name: Droperidol
ingredients: [droperidol]
route: injection
class: Anti-sickness injection
category: stomach
otherNames: []
brands: [Inapsine, Xomolix, Droleptan]
setId: 147e033d-d997-4ef6-8bb5-a9ba372590b2
boxedWarning: It has caused fatal heart rhythms, even at ordinary doses. It is kept for when other treatments fail, with a heart tracing first.
uses: Reduces nausea and vomiting around operations and procedures.
dosage: Adults receive at most 2.5 mg to begin with, into a muscle or slowly into a vein. Further doses of 1.25 mg are given only with caution.
interactions: It should not be given with other QT-lengthening medicines. Water tablets and laxatives that lower potassium add to the risk, and opioids add to the sedation.
warnings: Tell staff if you or a relative has long QT syndrome. Report palpitations, faintness, restlessness or muscle spasms immediately.
pregnancy: It has not been well studied in pregnancy.
breastfeeding: Its passage into milk is unknown; ask the anaesthetist about your next feed.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, heart_failure]
