insert into private.position_state default values;
