<resources>
    <color name="page_background">#FBF8F2</color>
    <color name="primary">#2A6B3F</color>

    <!-- The gradients that follow the alarm's hour. They are the same in light and dark mode. -->
    <color name="dawn_start">#27356B</color>
    <color name="dawn_center">#7A4A86</color>
    <color name="dawn_end">#B9533F</color>
    <color name="day_start">#14508F</color>
    <color name="day_center">#1C6FA8</color>
    <color name="day_end">#1F7F86</color>
    <color name="dusk_start">#3A2668</color>
    <color name="dusk_center">#8E3A6B</color>
    <color name="dusk_end">#B5502A</color>
    <color name="night_start">#0B1230</color>
    <color name="night_center">#1B2A5C</color>
    <color name="night_end">#1F4A55</color>
    <color name="glow_center">#99FFC978</color>
    <color name="glow_middle">#33FFC978</color>
    <color name="glow_edge">#00FFC978</color>

    <color name="on_gradient">#FFFFFF</color>
    <color name="on_gradient_fill">#24FFFFFF</color>
    <color name="on_gradient_border">#4DFFFFFF</color>
    <color name="on_gradient_ripple">#40FFFFFF</color>
    <color name="on_gradient_shade">#33141028</color>
    <color name="halo">#17FFFFFF</color>
    <color name="sun_start">#FFE9B8</color>
    <color name="sun_end">#FFB765</color>
    <color name="sun_icon">#7A3A2A</color>
    <color name="stop_text">#141B3C</color>
    <color name="stop_ripple">#33141B3C</color>
</resources>
