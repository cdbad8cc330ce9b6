name: Alteplase
ingredients: [alteplase]
route: injection
class: Clot-dissolving medicine
category: blood
otherNames: [tPA, rt-PA, tissue plasminogen activator]
brands: [Activase, Cathflo Activase, Actilyse]
setId: 91ecdef2-95ff-42dd-a31c-c8a09cab3ad9
uses: This label covers clearing a central line blocked by a clot. Hospitals use far larger doses for stroke, heart attack and lung clots.
dosage: For a blocked line, staff put 2 mg into the catheter in anyone weighing 30 kg or more. They may repeat it once after 120 minutes.
interactions: Blood thinners and antiplatelet medicines may add to bleeding, especially with the larger emergency doses.
warnings: Tell staff about recent surgery, childbirth, injury or bleeding. Report any new bleeding, a severe headache or a swollen tongue immediately.
pregnancy: There is little experience, so the hospital team weighs each case.
breastfeeding: It has not been measured in breast milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
