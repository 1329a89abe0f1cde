cmake_minimum_required(VERSION 3.13)
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# A source file in this directory itself would replace React Native's default OnLoad.cpp.
target_sources(appmodules PRIVATE sources/HermesTimeZone.cpp)
