PROTON_PUMP_INHIBITORS: [omeprazole, pantoprazole, lansoprazole, dexlansoprazole, esomeprazole, rabeprazole]

H2_BLOCKERS: [famotidine, cimetidine, nizatidine, ranitidine]

ANTACIDS:
  - aluminum hydroxide
  - calcium carbonate
  - magnesium carbonate
  - magnesium hydroxide
  - magnesium oxide
  - sodium bicarbonate

CALCIUM_SALTS: [calcium, calcium acetate, calcium carbonate, calcium citrate, calcium gluconate, calcium phosphate]

IRON_SALTS: [ferrous sulfate, ferrous fumarate, ferrous gluconate, iron]

POTASSIUM_SALTS:
  - potassium chloride
  - potassium bicarbonate
  - potassium citrate
  - potassium gluconate
  - potassium phosphate

VITAMIN_D: [cholecalciferol, ergocalciferol, calcitriol, calcifediol, doxercalciferol, paricalcitol]
